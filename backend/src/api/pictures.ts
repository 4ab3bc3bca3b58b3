import type { Router } from './http/router.ts';
import { readPublicPicture } from '../services/pictures/pictures.ts';

export function pictureRoutes(route: Router): void {
  route.read('GET /pictures/:id', (ctx, { params }) => readPublicPicture(ctx, params.id));
}
