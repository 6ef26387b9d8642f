import { serve } from '../../cli/serve';
import { WEB_BUILD } from './chromium';

export default async function globalSetup() {
  const server = await serve(WEB_BUILD, 0);
  process.env.APP_URL = `http://localhost:${server.address().port}`;
  return () => server.close();
}
