import { saveAnnotation } from '@tamis/server/services/annotations.service.js';
import { switchAccount } from './context.js';

function defineShape(type, color, ...coordinates) {
  return { type, color, points: coordinates.map(([x, y]) => ({ x, y })) };
}

// By post key. The points lie on the joints and the ball of the demo videos.
const ANNOTATIONS = {
  serveLandscape: [
    {
      frame_ms: 1600,
      note: 'Les jambes restent presque tendues, et le coude tombe sous la ligne des épaules.',
      shapes: [
        defineShape('angle', 'yellow', [0.455, 0.667], [0.472, 0.78], [0.468, 0.895]),
        defineShape('line', 'red', [0.485, 0.507], [0.355, 0.58]),
      ],
    },
  ],
  servePortrait: [
    {
      frame_ms: 1200,
      note: 'Belle flexion ! Descends encore un peu avant de pousser.',
      shapes: [
        defineShape('angle', 'yellow', [0.443, 0.658], [0.519, 0.746], [0.468, 0.839]),
        defineShape('circle', 'white', [0.579, 0.142], [0.639, 0.142]),
      ],
    },
    {
      frame_ms: 1667,
      note: 'Frappe bras tendu, bien devant toi. C’est exactement ça.',
      shapes: [
        defineShape('line', 'blue', [0.629, 0.235], [0.629, 0.875]),
        defineShape('circle', 'yellow', [0.62, 0.15], [0.72, 0.15]),
      ],
    },
  ],
};

export async function seedAnnotations(context, { accounts, posts }) {
  for (const [postKey, annotations] of Object.entries(ANNOTATIONS)) {
    const post = posts[postKey];
    const coachContext = await switchAccount({ ...context, now: post.created_at }, accounts.coach);
    for (const annotation of annotations) {
      await saveAnnotation(coachContext, post.id, annotation);
    }
  }
}
