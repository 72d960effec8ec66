import { buildTest } from '../../test/builders';
import { formatVerdict } from './verdict';

it('gives "Ready to soak" for safe readings', () => {
  expect(formatVerdict(buildTest(), null)).toMatchObject({ kind: 'safe', title: 'Ready to soak' });
});

it.each([
  [{ sanitizer: 5 }, {}, 'Chlorine is too low'],
  [{ sanitizer: 21 }, {}, 'Chlorine is too high'],
  [{ sanitizer: 8 }, { sanitizer: 'bromine' }, 'Bromine is too high'],
  [{ ph: 7.1 }, {}, 'pH is too low'],
  [{ ph: 7.9 }, {}, 'pH is too high'],
  [{ temperature: 105 }, {}, 'hotter than 104 °F'],
  [{ temperature: 41 }, { tempUnit: 'C' }, 'hotter than 40 °C'],
])('warns for %j with %j that "%s"', (values, settings, expectedReason) => {
  expect(formatVerdict(buildTest({ values, settings }), null)).toEqual({
    kind: 'unsafe',
    title: "Don't soak yet",
    body: expect.stringContaining(expectedReason),
  });
});

it("points to the label's re-entry limit above the sanitizer target", () => {
  expect(formatVerdict(buildTest({ values: { sanitizer: 16 } }), null).body).toContain(
    're-entry limit',
  );
});

it.each(['timeout', 'treated', 'bathed', 'water_changed', 'superseded'])(
  'gives no safe verdict after the expiry %s',
  (expiry) => {
    expect(formatVerdict(buildTest(), expiry).kind).toBe('expired');
  },
);
