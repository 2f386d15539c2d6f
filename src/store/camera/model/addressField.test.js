import fc from 'fast-check';
import { masked, unmasked } from './addressField';

const typed = 'http://192.168.1.5:81/cam.cgi?user=admin&pwd=s3cret&rate=5';

test.each([
  [typed, 'http://192.168.1.5:81/cam.cgi?user=••••&pwd=••••&rate=5'],
  [
    'rtsp://cam.local/user=admin_password=s3cret_channel=1',
    'rtsp://cam.local/user=••••_password=••••_channel=1',
  ],
  ['192.168.1.5/?action=stream&pwd=', '192.168.1.5/?action=stream&pwd='],
])('%s is shown as %s', (address, shown) => {
  expect(masked(address).text).toBe(shown);
});

test('the rest of the address can be put right, and a password typed anew', () => {
  const field = masked(typed);
  const edited = (from, to) => unmasked({ ...field, text: field.text.replace(from, to) });
  expect(edited(':81', ':82').value).toBe(typed.replace(':81', ':82'));
  expect(edited('pwd=••••', 'pwd=other').value).toBe(typed.replace('s3cret', 'other'));
  expect(edited('pwd=••••', 'pwd=•••x').error).toMatch(/type it whole/);
});

test('what is hidden comes back as it was typed', () => {
  const piece = fc.oneof(fc.constantFrom('?pwd=', '&u=', '_key=', '&x=', ';'), fc.string());
  fc.assert(
    fc.property(fc.array(piece), pieces => {
      const address = `cam.local/${pieces.join('')}`;
      expect(unmasked(masked(address))).toEqual({ value: address });
    }),
  );
});
