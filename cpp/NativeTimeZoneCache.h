#pragma once

#include <AppSpecsJSI.h>

#include <memory>

namespace facebook::react {

/**
 * Hermes caches the time zone, and React Native never resets that cache. Without
 * this module, Date keeps the previous zone until the process restarts.
 */
class NativeTimeZoneCache : public NativeTimeZoneCacheCxxSpec<NativeTimeZoneCache> {
 public:
  explicit NativeTimeZoneCache(std::shared_ptr<CallInvoker> jsInvoker);

  void resetCache(jsi::Runtime &runtime);
};

} // namespace facebook::react
