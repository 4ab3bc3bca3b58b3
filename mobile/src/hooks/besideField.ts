import { isRefusal } from '../services/failure';

/** An `onError` that moves the server's refusal of one of `names` from the form's foot to that field. */
export function besideField<const Name extends string>(
  request: { reset: () => void },
  names: Name[],
  setError: (name: NoInfer<Name>, error: { message: string }) => void,
): (error: Error) => void {
  return (error) => {
    for (const { field, message } of (isRefusal(error) && error.problem?.errors) || []) {
      const name = names.find((known) => known === field);
      if (!name) continue;
      setError(name, { message });
      request.reset();
    }
  };
}
