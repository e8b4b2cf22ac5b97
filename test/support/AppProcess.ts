type AnyFunction = (...parameters: unknown[]) => unknown;

/** One run of the app. Once killed, it neither reaches the device nor hears from it. */
export class AppProcess {
  private isAlive = true;

  kill() {
    this.isAlive = false;
  }

  connect<Fake extends object>(fake: Fake): Fake {
    return new Proxy(fake, {
      get: (target, key) => {
        const member = Reflect.get(target, key);
        if (typeof member !== 'function') {
          return member;
        }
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
