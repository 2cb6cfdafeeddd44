import { create } from 'axios';

/** The app's one HTTP client. A refusal is a reply like any other, so only a missing reply rejects. */
export const httpClient = create({ validateStatus: null, paramsSerializer: { indexes: null } });
