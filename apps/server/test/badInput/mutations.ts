import { listBadValues } from './badValues.ts';

/** Replaces the field of a request at `path`, such as `['body', 'loads', '0']`, with `value`. */
type Mutation = { path: string[]; value: unknown };

function isContainer(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function listFieldMutations(container: unknown, parentPath: string[]): Mutation[] {
  if (!isContainer(container)) {
    return [];
  }
  return Object.entries(container).flatMap(([name, validValue]) => {
    const path = [...parentPath, name];
    const mutations = listBadValues(name, validValue).map((value) => ({ path, value }));
    return [...mutations, ...listFieldMutations(validValue, path)];
  });
}

/** Returns one mutation for each bad value of each field of a request, at any depth. */
export function listMutations({ params, query, body }): Mutation[] {
  return [
    ...listFieldMutations(body && { body }, []),
    ...listFieldMutations(query, ['query']),
    ...listFieldMutations(params, ['params']),
  ];
}

/** Returns a changed copy. It skips a mutation whose parent field an earlier one has replaced. */
export function applyMutation(container: unknown, { path, value }: Mutation): unknown {
  const [name, ...remainingPath] = path;
  if (name === undefined) {
    return value;
  }
  if (!isContainer(container)) {
    return container;
  }
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[name] = applyMutation(container[name], { path: remainingPath, value });
  return copy;
}
