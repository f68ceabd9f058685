import cors from 'cors';
import express from 'express';
import type { App } from '../src/app.ts';

/** The browser preview has another origin than the API. A phone needs no CORS. */
export function allowCrossOrigin(app: App): App {
  const corsHandler = cors({ exposedHeaders: ['Retry-After'], maxAge: 3_600 });
  return { ...app, requestHandler: express().use(corsHandler, app.requestHandler) };
}
