import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FlashListCell } from './FlashListCell';

function List({ items }: { items: string[] }) {
  return (
    <FlashList
      data={items}
      CellRendererComponent={FlashListCell}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

test('a layout event of a cell that has just been removed is ignored', async () => {
  await render(<List items={['first', 'second']} />);
  const onLayout = screen.getByText('second').parent!.props.onLayout as (event: object) => void;

  await screen.rerender(<List items={['first']} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});
