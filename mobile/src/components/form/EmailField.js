import { TextField } from './TextField';

export function EmailField(fieldProps) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      {...fieldProps}
    />
  );
}
