import { parseDateText } from '../dateText';

test.each([
  '20210302',
  '2021.3.2',
  '2021. 3. 2.',
  '2021-03-02',
  '2021/03/02',
  '2021년 3월 2일',
  '２０２１０３０２',
  '2021.0302',
])('reads "%s" as 2021-03-02', (text) => {
  expect(parseDateText(text)).toEqual({ date: '2021-03-02' });
});

test.each(['20210229', '2021.13.01', '2021.04.31', '20210300'])(
  'rejects "%s" as nonexistent',
  (text) => {
    expect(parseDateText(text)).toEqual({ error: 'nonexistent' });
  },
);

test.each(['2021', '2021111', '210302', '2021.03.0', '03/02/2021'])(
  'does not guess a date from "%s"',
  (text) => {
    expect(parseDateText(text)).toEqual({ error: 'incomplete' });
  },
);
