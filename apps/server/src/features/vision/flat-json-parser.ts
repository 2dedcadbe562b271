import { ApiError } from '../../http/api-error';
import type { Server } from '../../http/server-type';

const MAX_VALUE_COUNT = 16;

/**
 * For bodies whose strings hold no commas or brackets. A body of the size of a photo that holds
 * millions of empty objects would otherwise take 200 MB and most of a second to parse.
 */
export function registerFlatJsonParser(scope: Server): void {
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body.split(/[,[{]/, MAX_VALUE_COUNT + 1).length > MAX_VALUE_COUNT) {
        done(new ApiError('invalid_request', `body must hold <= ${MAX_VALUE_COUNT} JSON values`));
      } else {
        void parseJson(request, body, done);
      }
    },
  );
}
