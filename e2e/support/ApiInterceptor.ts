import type { Page, Route } from '@playwright/test';

const SERVER_ERROR = { error: { code: 'internal_error', message: 'Injected by ApiInterceptor' } };

function failRoute(route: Route) {
  return route.fulfill({ status: 500, json: SERVER_ERROR });
}

/** Changes the responses to the API requests whose path starts with a given prefix. */
export class ApiInterceptor {
  private readonly stalledRoutes: Route[] = [];

  constructor(private readonly page: Page) {}

  private async addHandler(pathPrefixes: string[], handler: (route: Route) => unknown) {
    await this.page.route(
      ({ pathname }) => pathPrefixes.some((prefix) => pathname.startsWith(`/api${prefix}`)),
      handler,
    );
  }

  stallRequests(...pathPrefixes: string[]) {
    return this.addHandler(pathPrefixes, (route) => this.stalledRoutes.push(route));
  }

  /** Also fails every stalled request. */
  async failRequests(...pathPrefixes: string[]) {
    await this.addHandler(pathPrefixes, failRoute);
    await Promise.all(this.stalledRoutes.splice(0).map(failRoute));
  }

  /** Merges the result of `getChanges` into each object of the response, at any depth. */
  patchResponses(pathPrefixes: string[], getChanges: (object: any) => object | false) {
    return this.addHandler(pathPrefixes, async (route) => {
      const response = await route.fetch();
      const json = JSON.parse(await response.text(), (_key, value) =>
        value?.constructor === Object ? { ...value, ...getChanges(value) } : value,
      );
      await route.fulfill({ response, json });
    });
  }

  restoreResponses() {
    return this.page.unrouteAll({ behavior: 'ignoreErrors' });
  }
}
