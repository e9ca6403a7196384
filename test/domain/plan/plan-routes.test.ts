import { buildPassagePath } from '../../../src/domain/plan/plan-routes';

describe('buildPassagePath', () => {
  it('includes the verse range of a partial chapter', () => {
    expect(buildPassagePath({ day: 9, passageIndex: 0 })).toBe(
      '/read/9/16?verse=1&endVerse=13&planDay=9&passageIndex=0',
    );
  });

  it('omits the verse range of a whole chapter', () => {
    expect(buildPassagePath({ day: 9, passageIndex: 1 })).toBe('/read/9/17?planDay=9&passageIndex=1');
  });

  it('rejects a passage that is not in the plan', () => {
    expect(() => buildPassagePath({ day: 31, passageIndex: 0 })).toThrow('No plan passage exists for day 31');
  });
});
