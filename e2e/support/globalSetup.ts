import { serve } from '../../cli/serve';
import { WEB_FOLDER } from '../../cli/webFolder';

export default async function globalSetup() {
  const server = await serve(WEB_FOLDER, 0);
  process.env.APP_URL = `http://localhost:${server.address().port}`;
  return () => server.close();
}
