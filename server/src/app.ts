import express, {type Express} from 'express';
import helmet from 'helmet';
import {createAttachmentRouter} from './attachments/attachmentRoutes';
import {createAuthRouter} from './auth/authRoutes';
import type {ServerDependencies} from './dependencies';
import {handleError} from './errors';
import {createHealthRouter} from './health/healthRoutes';
import {createHistoryRouter} from './history/historyRoutes';
import {createRequestLogger} from './logging';
import {compressReplies, forbidCaching, rejectUnknownRoute} from './middleware';
import {createStaffRouter} from './staff/staffRoutes';
import {createSyncRouter} from './sync/syncRoutes';

const MAX_ACCOUNT_BODY_BYTES = 100 * 1024;

export function createApp(dependencies: ServerDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustProxy ?? false);
  app.disable('etag');

  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(forbidCaching);
  app.use(compressReplies);

  // These routes read their large bodies only after the membership check.
  app.use(createSyncRouter(dependencies));
  app.use(createAttachmentRouter(dependencies));
  app.use(createHistoryRouter(dependencies));
  app.use(createHealthRouter(dependencies));

  app.use(express.json({limit: MAX_ACCOUNT_BODY_BYTES}));
  app.use(createAuthRouter(dependencies));
  app.use(createStaffRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
