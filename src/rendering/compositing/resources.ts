interface Resource {
  dispose(): void;
}

/** Owns Skia objects, whose native memory the garbage collector frees late or never. */
export interface Resources {
  add<Value extends Resource>(resource: Value): Value;
}

/** Disposes everything that `action` adds, in reverse order, when it settles. */
export async function withResources<Result>(
  action: (resources: Resources) => Result | Promise<Result>,
): Promise<Result> {
  const ownedResources: Resource[] = [];
  try {
    return await action({
      add(resource) {
        ownedResources.unshift(resource);
        return resource;
      },
    });
  } finally {
    ownedResources.forEach(resource => resource.dispose());
  }
}
