import { type AxiosAdapter, create } from "axios";
import MockAdapter from "axios-mock-adapter";

/** Handlers match on the path; the query is in `config.params`. Other requests get a 404. */
export function createFakeApi() {
  const api = new MockAdapter(create());
  const handleRequest = api.adapter();
  const httpAdapter: AxiosAdapter = (config) => {
    const { pathname, searchParams } = new URL(config.url ?? "");
    return handleRequest({ ...config, url: pathname, params: Object.fromEntries(searchParams) });
  };
  return { api, httpAdapter };
}

/** The parsed JSON bodies of the requests that `api` has received, oldest first. */
export function listRequestBodies(
  api: MockAdapter,
  method: "post" | "put" | "patch",
  path: string,
) {
  return api.history[method].filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
}
