import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildFile } from '../../../test/records';
import '../../i18n';
import { PhotoViewer } from './PhotoViewer';

it("shows a photo at the platform's highest safe resolution", () => {
  render(<PhotoViewer file={buildFile({ kind: 'image', thumbnail_url: null })} label="Backhand" />);

  expect(screen.getByLabelText('Backhand').props).toMatchObject(
    Platform.select({
      android: { contentFit: 'fill', allowDownscaling: true },
      ios: { allowDownscaling: false },
    }),
  );
});
