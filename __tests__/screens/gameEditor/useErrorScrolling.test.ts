import { renderHook, waitFor } from '@testing-library/react-native';

import { useErrorScrolling } from '@/screens/gameEditor/useErrorScrolling';

it.each([
  ['the top for a team', { seatLabel: {}, homeTeam: {} }, 0],
  ['the end of long notes, where the message is', { seatLabel: {}, notes: {} }, 1260],
  ['the start of a short section', { seatLabel: {} }, 1600],
])('scrolls to %s', async (_, errors, expectedOffset) => {
  const { scrollRef, trackSection, scrollToFirstError } =
    renderHook(useErrorScrolling).result.current;
  const scrollTo = jest.fn();
  scrollRef.current = { scrollTo };
  trackSection(['notes'])({ nativeEvent: { layout: { y: 500, height: 1000 } } });
  trackSection(['seatLabel'])({ nativeEvent: { layout: { y: 1600, height: 200 } } });

  scrollToFirstError(errors);

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: expectedOffset, animated: true }));
});
