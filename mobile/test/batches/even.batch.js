import { describeBatch } from './describeBatch';

describeBatch((index) => index % 2 === 0);
