import fc from 'fast-check';
import { newPasswordSchema } from './passwordSchemas';

it('accepts exactly the passwords from 8 code points to 72 bytes, unchanged', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 30, size: 'max' }),
      password => {
        const isValid =
          [...password].length >= 8 && Buffer.byteLength(password) <= 72;
        expect(newPasswordSchema.safeParse(password).data).toBe(
          isValid ? password : undefined,
        );
      },
    ),
    { seed: 1, examples: [['a'.repeat(72)], ['a'.repeat(73)], [' spaced  ']] },
  );
});
