import axios from 'axios';
import type { AxiosInstance } from 'axios';

export function createHttpClient(apiUrl: string): AxiosInstance {
  return axios.create({ baseURL: apiUrl });
}
