import { limitMessageText, normalizeMessageText } from './messageText';

it('cuts before an emoji that would straddle the limit', () => {
  expect(limitMessageText(`${'a'.repeat(159)}😀`)).toBe('a'.repeat(159));
});

it('keeps 160 units of accented, CJK and emoji text', () => {
  const text = 'é水😀'.repeat(40);
  expect(normalizeMessageText(limitMessageText(text))).toBe(text);
});

it.each(['', ' \n\t', '\u200b\u3000\ufeff', '\u202a\u0000\u202c'])(
  'reads %j as blank',
  text => expect(normalizeMessageText(text)).toBe(''),
);

it('removes pasted control characters and keeps line breaks', () => {
  expect(normalizeMessageText(' Hi\u0007\nRose\u0085 ')).toBe('Hi\nRose');
});
