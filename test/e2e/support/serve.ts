import { serveSite } from '../../../scripts/site';

export default async function serve() {
  const { url, close } = await serveSite();
  process.env.SITE_URL = url;
  return close;
}
