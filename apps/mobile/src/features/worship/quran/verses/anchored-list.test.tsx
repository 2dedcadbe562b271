import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AnchoredList } from './anchored-list';

function renderList(currentIndex) {
  const onCurrentIndexChange = jest.fn();
  render(
    <AnchoredList
      rowCount={100}
      currentIndex={currentIndex}
      onCurrentIndexChange={onCurrentIndexChange}
      overscanCount={1}
      estimatedRowHeight={100}
      renderRow={(index) => <Text>{index}</Text>}
    />,
  );
  fireEvent(screen.getByText(String(currentIndex)), 'layout', {
    nativeEvent: { layout: { y: currentIndex * 100, height: 100 } },
  });
  return onCurrentIndexChange;
}

function scrollTo(y) {
  fireEvent.scroll(screen.getByTestId('verse-list'), {
    nativeEvent: {
      contentOffset: { y },
      contentSize: { height: 10_000 },
      layoutMeasurement: { height: 500 },
    },
  });
}

it('mounts consecutive rows around the current one', () => {
  renderList(50);

  expect(screen.getAllByText(/\d/).map(({ props }) => props.children)).toEqual([49, 50, 51, 52]);
});

it('reports the row that scrolls to the top', () => {
  const onCurrentIndexChange = renderList(50);

  scrollTo(2000);

  expect(onCurrentIndexChange).toHaveBeenCalledWith(20);
});

it('keeps a current row that is too near the end to reach the top', () => {
  const onCurrentIndexChange = renderList(99);

  scrollTo(9500);

  expect(onCurrentIndexChange).not.toHaveBeenCalled();
});
