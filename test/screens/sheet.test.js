import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Platform, ScrollView } from 'react-native';

import { PageFrame, ResultList, RowList, Select, ToastProvider } from '../../src/widgets';

const AREAS = Array.from({ length: 40 }, (_, index) => ({ id: `${index}`, name: `Area ${index}` }));

// Android's Modal sees to this itself, but Jest's stand-in for it does not.
if (Platform.OS === 'ios') {
  test('a long list in a sheet scrolls by itself, though it was opened from inside a list', async () => {
    const select = <Select label="Area" options={AREAS} onChange={() => {}} />;
    render(
      <ToastProvider>
        <RowList items={[]} renderRow={() => null} header={select} />
      </ToastProvider>
    );
    fireEvent.press(screen.getByRole('button'));
    await screen.findByText('Area 0');
    expect(screen.UNSAFE_getAllByType(ScrollView)).toHaveLength(2);
    screen.unmount();
  });
}

test('a search draws a screenful of results at once, and the rest when typing pauses', async () => {
  const listFor = query => <ResultList query={query} items={AREAS} renderRow={() => null} />;
  const listed = () => screen.UNSAFE_getByType(FlatList).props.data;
  render(listFor(''));
  screen.rerender(listFor('area'));
  expect(listed()).toHaveLength(14);
  await waitFor(() => expect(listed()).toHaveLength(40));
  screen.unmount();
});

test('a page scrolls to a field that the keyboard hides, and not to one in sight', () => {
  render(<PageFrame />);
  const page = screen.UNSAFE_getByType(ScrollView);
  const resizeTo = height => fireEvent(page, 'layout', { nativeEvent: { layout: { height } } });
  fireEvent.scroll(page, { nativeEvent: { contentOffset: { y: 100 } } });

  const typeAt = top => {
    resizeTo(640);
    const target = { measureLayout: (_, onMeasured) => onMeasured(0, top, 328, 44) };
    fireEvent(page, 'focus', { target });
    resizeTo(300);
  };
  page.instance.scrollTo.mockClear();
  typeAt(200);
  expect(page.instance.scrollTo).not.toHaveBeenCalled();
  typeAt(600);
  expect(page.instance.scrollTo).toHaveBeenCalledWith({ y: 376 });
});
