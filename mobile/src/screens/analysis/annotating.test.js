import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildAnnotation,
  fireDrag,
  fireTap,
  loadVideos,
  renderAnalysis,
  RIGHT_ANGLE,
} from '../../../test/analysis';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { pressLabel } from '../../../test/press';
import { navigateTo, restartApp } from '../../../test/renderApp';

function drawShape() {
  return fireDrag('stage-drag', { x: 240, y: 90 }, { x: 320, y: 90 });
}

/** Stores the saved annotations, so that the list route returns them. */
function mockSaves(post) {
  const annotations = [];
  mockList(`GET /media/posts/${post.id}/annotations`, annotations);
  mockRoute(`POST /media/posts/${post.id}/annotations`).reply(({ data }) => {
    annotations.push(buildAnnotation(post, JSON.parse(data)));
    return [201, { data: annotations.at(-1) }];
  });
  return annotations;
}

async function saveDrafts() {
  await pressLabel('Save');
  await screen.findByText('Changes saved');
}

describe('drawing', () => {
  it('updates the degrees when a handle is dragged', async () => {
    await renderAnalysis('coach', [{}]);

    await fireTap('stage-tap', { x: 125, y: 90 });
    await fireDrag('stage-drag', { x: 80, y: 135 }, { x: 125, y: 160 });

    expect(screen.getByText('135°')).toBeOnTheScreen();
  });

  it('draws nothing once a second finger joins', async () => {
    await renderAnalysis('coach');

    await fireDrag('stage-drag', { x: 240, y: 90 }, { x: 320, y: 90, numberOfPointers: 2 });

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('deletes only the selected shape', async () => {
    await renderAnalysis('coach', [{}]);
    await drawShape();

    await pressLabel('Delete the selected drawing');

    expect(screen.getByLabelText('Léa on video, Angle of 90 degrees')).toBeOnTheScreen();
  });

  it('has nothing to save after undoing the only edit', async () => {
    await renderAnalysis('coach', [{}]);
    await pressLabel('Delete the drawings on this frame');

    await pressLabel('Undo');

    expect(screen.getByText('90°')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('refuses a 21st shape', async () => {
    await renderAnalysis('coach', [{ shapes: Array(20).fill(RIGHT_ANGLE) }]);

    await drawShape();

    expect(screen.getByText('A frame can have up to 20 drawings.')).toBeOnTheScreen();
  });

  it("shows another author's annotation", async () => {
    await renderAnalysis('coach', [{ author_id: 'other', author_name: 'Anne Perrin' }]);

    expect(await screen.findByText('Anne Perrin · Bend more.')).toBeOnTheScreen();
  });

  it("cannot select another author's annotation", async () => {
    await renderAnalysis('coach', [{ author_id: 'other', author_name: 'Anne Perrin' }]);
    await screen.findByText('Anne Perrin · Bend more.');

    await fireTap('stage-tap', { x: 125, y: 90 });

    expect(screen.queryByTestId('shape-handle')).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('sends the draft of each frame', async () => {
    const { post } = await renderAnalysis('coach');
    const savedAnnotations = mockSaves(post);
    await pressLabel('Line');
    await drawShape();
    await pressLabel('Colour');
    await pressLabel('Red');
    await pressLabel('Next frame');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Good toss.');

    await saveDrafts();

    expect(savedAnnotations).toMatchObject([
      {
        frame_ms: 0,
        note: '',
        shapes: [
          {
            type: 'line',
            color: 'red',
            points: [
              { x: 0.75, y: 0.5 },
              { x: 1, y: 0.5 },
            ],
          },
        ],
      },
      { frame_ms: 33, note: 'Good toss.', shapes: [] },
    ]);
  });

  it('keeps the drawing for a retry after a failure', async () => {
    const { post } = await renderAnalysis('coach');
    mockError(`POST /media/posts/${post.id}/annotations`, 500, 'INTERNAL_ERROR');
    await drawShape();
    await pressLabel('Save');
    await screen.findByText(/^Not saved/);
    const savedAnnotations = mockSaves(post);

    await saveDrafts();

    expect(savedAnnotations).toMatchObject([{ shapes: [{ type: 'angle' }] }]);
  });

  it('keeps a note that is typed during the request', async () => {
    const { post } = await renderAnalysis('coach');
    mockRoute(`POST /media/posts/${post.id}/annotations`).reply(({ data }) => {
      fireEvent.changeText(screen.getByLabelText('Note'), 'Good toss.');
      return [201, { data: buildAnnotation(post, JSON.parse(data)) }];
    });
    await drawShape();

    await saveDrafts();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Good toss.');
  });

  it('deletes an annotation that was emptied', async () => {
    const { annotations } = await renderAnalysis('coach', [{ note: null }]);
    const route = `DELETE /media/annotations/${annotations[0].id}`;
    mockData(route);
    await pressLabel('Delete the drawings on this frame');

    await saveDrafts();

    expect(listRequests(route)).toHaveLength(1);
  });

  it('saves an emptied annotation that a manager has deleted meanwhile', async () => {
    const { annotations } = await renderAnalysis('coach', [{ note: null }]);
    mockError(`DELETE /media/annotations/${annotations[0].id}`, 404, 'NOT_FOUND');
    await pressLabel('Delete the drawings on this frame');

    await pressLabel('Save');

    expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
  });

  it('asks before leaving a drawing on another frame', async () => {
    const { adapters } = await renderAnalysis('coach');
    adapters.dialogs.confirm.mockResolvedValue(false);
    await drawShape();
    await pressLabel('Next frame');

    await pressLabel('Back');

    await waitFor(() => expect(adapters.dialogs.confirm).toHaveBeenCalledTimes(1));
    expect(screen.getByLabelText('Save')).toBeEnabled();
  });
});

describe('after a restart', () => {
  async function reopenVideo({ adapters, post }) {
    await restartApp(adapters);
    navigateTo('Analysis', { postId: post.id });
    await loadVideos();
  }

  it('opens on the frame of an unsaved drawing', async () => {
    const analysis = await renderAnalysis('coach');
    await pressLabel('Next frame');
    await drawShape();

    await reopenVideo(analysis);

    expect(screen.getByText('120°')).toBeOnTheScreen();
  });

  it('does not restore a discarded drawing', async () => {
    const analysis = await renderAnalysis('coach');
    await drawShape();
    await pressLabel('Back');
    await waitFor(() => expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen());

    await reopenVideo(analysis);

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});

describe('permissions', () => {
  it("lets a section head delete a coach's annotation", async () => {
    const { post, annotations } = await renderAnalysis('section_head', [{}]);
    mockData(`DELETE /media/annotations/${annotations[0].id}`);
    mockList(`GET /media/posts/${post.id}/annotations`, []);
    await pressLabel('1 annotation');

    await pressLabel('Delete the annotation at 1.200 s');

    expect(await screen.findByText('No annotations yet')).toBeOnTheScreen();
  });

  it("offers a coach no deletion of another author's annotation", async () => {
    await renderAnalysis('coach', [{ author_id: null, author_name: null }]);

    await pressLabel('1 annotation');

    expect(await screen.findByText('1.200 s')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Delete the annotation/)).not.toBeOnTheScreen();
  });

  it('offers the tools to a coach of their own child', async () => {
    await renderAnalysis('coach', [], { relations: ['guardian', 'coach'] });

    expect(await screen.findByLabelText('Angle')).toBeOnTheScreen();
  });

  it.each([
    ['the family', 'family', {}],
    ['a specialist', 'specialist', {}],
    ["a coach on another organisation's video", 'coach', { org_id: 'league' }],
    ['a coach who is only a guardian', 'coach', { relations: ['guardian'] }],
    ["a coach outside their child's group", 'coach', { relations: ['guardian', 'coach'], group_id: 'group' }],
  ])('offers no tools to %s', async (_description, role, postFields) => {
    await renderAnalysis(role, [], postFields);

    expect(screen.getByText('No annotations yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Angle')).not.toBeOnTheScreen();
  });
});
