import { ApiError } from '../api/ApiError';
import type { Schemas } from '../api/types';

const ACK_TIMEOUT_MS = 10_000;

type RequestResult = Schemas['RequestResult'];

interface PendingRequest {
  resolve(result: RequestResult): void;
  reject(error: ApiError): void;
}

/** The client frames that are waiting for their `request:ack`. */
export class PendingRequests {
  private readonly requests = new Map<string, PendingRequest>();

  waitForAck(id: string): Promise<RequestResult> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<RequestResult>((resolve, reject) => {
      this.requests.set(id, { resolve, reject });
      timer = setTimeout(
        () =>
          reject(
            new ApiError({
              code: 'ack_timeout',
              message: `request ${id} got no ack in ${ACK_TIMEOUT_MS} ms`,
            }),
          ),
        ACK_TIMEOUT_MS,
      );
    }).finally(() => {
      clearTimeout(timer);
      this.requests.delete(id);
    });
  }

  settleRequest(id: string, result: RequestResult): void {
    const request = this.requests.get(id);
    if (result.error) {
      request?.reject(new ApiError(result.error));
    } else {
      request?.resolve(result);
    }
  }

  rejectAll(): void {
    this.requests.forEach((request, id) =>
      request.reject(
        new ApiError({
          code: 'network_error',
          message: `socket closed before the ack of request ${id}`,
        }),
      ),
    );
  }
}
