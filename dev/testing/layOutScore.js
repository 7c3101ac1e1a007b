import { fireEvent, screen } from '@testing-library/react-native';

/** Gives the score with `testId` a size. Jest has no layout engine, so nothing is drawn before. */
export async function layOutScore(testId, width, height) {
  fireEvent(await screen.findByTestId(testId), 'layout', {
    nativeEvent: { layout: { width, height } },
  });
}
