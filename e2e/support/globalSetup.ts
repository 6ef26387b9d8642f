import { serve, urlOf } from '../../cli/serve';
import { WEB_FOLDER } from '../../cli/webFolder';

export default async function globalSetup() {
  const server = await serve(WEB_FOLDER, 0);
  process.env.APP_URL = urlOf(server);
  return () => server.close();
}
