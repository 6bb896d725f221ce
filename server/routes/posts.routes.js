import { STAFF_ROLES } from '@tamis/domain';
import { Router } from 'express';
import * as controller from '../controllers/posts.controller.js';
import { allowRoles } from '../middlewares/allowRoles.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import { idParams } from '../validations/common.schema.js';
import * as schemas from '../validations/posts.schema.js';

export const postsRouter = Router();

postsRouter.get(
  '/media/posts',
  parseInput({ query: schemas.listPostsQuery }),
  respondAsAccount(controller.listPosts),
);

postsRouter.post(
  '/media/posts',
  allowRoles(STAFF_ROLES),
  parseInput({ body: schemas.createPostBody }),
  respondAsAccount(controller.createPost),
);

postsRouter.get('/media/posts/:id', parseInput({ params: idParams }), respondAsAccount(controller.getPost));

postsRouter.get(
  '/media/posts/:id/frames',
  parseInput({ params: idParams }),
  respondAsAccount(controller.listFrameTimes),
);

postsRouter.patch(
  '/media/posts/:id',
  allowRoles(STAFF_ROLES),
  parseInput({ params: idParams, body: schemas.updatePostBody }),
  respondAsAccount(controller.updatePost),
);

postsRouter.delete(
  '/media/posts/:id',
  parseInput({ params: idParams }),
  respondAsAccount(controller.deletePost),
);
