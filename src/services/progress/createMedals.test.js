import { launchProgressServices } from '../../../dev/testing/launchProgressServices';
import { completeLessons, createPieceTake, LESSONS } from '../../../e2e/fixtures/courseTakes';

const listEarnedKinds = ({ medals }) => Object.keys(medals.store.getState().earnedAtByKind);

describe('medals', () => {
  it('awards a medal once, and celebrates it once', async () => {
    const { takes, medals, adapters } = await launchProgressServices();
    await takes.saveTake(createPieceTake(LESSONS[0], { accuracy: 50 }));
    const { earnedAtByKind } = medals.store.getState();
    await medals.markCelebrated();
    adapters.clock.advance(60000);

    const relaunched = await launchProgressServices(adapters);
    await relaunched.takes.saveTake(createPieceTake(LESSONS[0], { accuracy: 50 }));

    expect(relaunched.medals.store.getState()).toEqual({ earnedAtByKind, uncelebratedKinds: [] });
  });

  it('awards course_unit with the last lesson of a unit', async () => {
    const services = await launchProgressServices();
    const unitLessons = LESSONS.filter((lesson) => lesson.unit === 1);

    await completeLessons(services.takes, unitLessons.slice(0, -1));
    expect(listEarnedKinds(services)).not.toContain('course_unit');

    await completeLessons(services.takes, unitLessons.slice(-1));
    expect(listEarnedKinds(services)).toContain('course_unit');
  });

  it('awards song_pro for a classic but not for a course exercise', async () => {
    const services = await launchProgressServices();
    const classic = { songId: 'classic-minuet-in-g', level: 'pro', hands: 'both' };

    await services.takes.saveTake(createPieceTake(LESSONS[0], { waitMode: false }));
    expect(listEarnedKinds(services)).not.toContain('song_pro');

    await services.takes.saveTake(createPieceTake(classic, { waitMode: false }));
    expect(listEarnedKinds(services)).toContain('song_pro');
  });

  it('awards the streak medals on days 7 and 30', async () => {
    const { practiceTime, medals, adapters } = await launchProgressServices();
    for (let day = 1; day <= 30; day++) {
      adapters.clock.setDate(new Date(2027, 2, day, 18));
      await practiceTime.addSeconds(900);
    }

    expect(medals.store.getState().earnedAtByKind).toEqual({
      streak_7: new Date(2027, 2, 7, 18).toISOString(),
      streak_30: new Date(2027, 2, 30, 18).toISOString(),
    });
  });
});
