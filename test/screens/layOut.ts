import { act, screen } from '@testing-library/react-native';

const EVENT = { persist: () => undefined, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 800 } } };

/** Jest lays nothing out. This measures the frame, and then whatever the frame has drawn. */
export async function layOut() {
  for (let depth = 0; depth < 2; depth += 1) {
    const views = screen.container.queryAll((view) => view.props.onLayout !== undefined);
    await act(() => Promise.all(views.map((view) => view.props.onLayout(EVENT))));
  }
}
