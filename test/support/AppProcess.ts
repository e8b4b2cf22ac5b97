type AnyFunction = (...parameters: unknown[]) => unknown;

/** One run of the app. Once killed, it neither reaches the device nor hears from it. */
export class AppProcess {
  private remainingCallCount = Infinity;

  /** Calls of the methods named in `rejectingMethods` reject. */
  constructor(private readonly rejectingMethods: Set<string | symbol>) {}

  private get isAlive(): boolean {
    return this.remainingCallCount >= 0;
  }

  kill() {
    this.remainingCallCount = -1;
  }

  killAfterCalls(callCount: number) {
    this.remainingCallCount = callCount;
  }

  connect<Fake extends object>(fake: Fake): Fake {
    return new Proxy(fake, {
      get: (target, key) => {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') {
          return member;
        }
        if (this.rejectingMethods.has(key)) {
          return () =>
            Promise.reject(new Error(`${String(key)} is in rejectingMethods`));
        }
        this.remainingCallCount--;
        return (...parameters: unknown[]) =>
          this.isAlive
            ? member.apply(
                target,
                parameters.map(parameter => this.guardCallback(parameter)),
              )
            : new Promise(() => {});
      },
    });
  }

  private guardCallback(parameter: unknown): unknown {
    if (typeof parameter !== 'function') {
      return parameter;
    }
    return (...parameters: unknown[]) =>
      this.isAlive ? (parameter as AnyFunction)(...parameters) : undefined;
  }
}
