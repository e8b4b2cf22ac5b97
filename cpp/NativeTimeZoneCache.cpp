#include "NativeTimeZoneCache.h"

#include <jsi/hermes-interfaces.h>

#include <utility>

namespace facebook::react {

NativeTimeZoneCache::NativeTimeZoneCache(std::shared_ptr<CallInvoker> jsInvoker)
    : NativeTimeZoneCacheCxxSpec(std::move(jsInvoker)) {}

void NativeTimeZoneCache::resetCache(jsi::Runtime &runtime) {
  if (auto *hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
    hermesRuntime->resetTimezoneCache();
  }
}

} // namespace facebook::react
