import common from './common.json';
import errors from './errors.json';
import validation from './validation.json';

export const en = {
  common,
  errors,
  validation,
};
