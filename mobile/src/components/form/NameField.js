import { TextField } from './TextField';

/** For another person's name, so the keyboard neither corrects it nor suggests the user's own. */
export function NameField(fieldProps) {
  return <TextField autoCapitalize="words" autoComplete="off" autoCorrect={false} {...fieldProps} />;
}
