import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SheetContainer, SheetProvider } from './SheetProvider';

// Each sheet has its own parent, so that accessibilityViewIsModal, which Android lacks, hides nothing.
function TestScreen({ sheetTitles }) {
  return (
    <View>
      <SheetProvider>
        <Text>Schedule</Text>
      </SheetProvider>
      {sheetTitles.map((title) => (
        <View key={title}>
          <SheetContainer>
            <Text>{title}</Text>
          </SheetContainer>
        </View>
      ))}
    </View>
  );
}

function listAccessibleTexts() {
  return screen.getAllByText(/./).map((text) => text.props.children);
}

it('hides the screen under a sheet from screen readers', () => {
  render(<TestScreen sheetTitles={['Players']} />);

  expect(listAccessibleTexts()).toEqual(['Players']);
});

it('hides a sheet under another sheet from screen readers', () => {
  render(<TestScreen sheetTitles={['Players', 'Clubs']} />);

  expect(listAccessibleTexts()).toEqual(['Clubs']);
});

it('exposes the screen again after its sheet closes', () => {
  render(<TestScreen sheetTitles={['Players']} />);

  screen.rerender(<TestScreen sheetTitles={[]} />);

  expect(listAccessibleTexts()).toEqual(['Schedule']);
});
