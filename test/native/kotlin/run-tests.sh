#!/usr/bin/env bash
# Compiles the Kotlin that has no Android imports together with its tests, and runs them.
# Requires kotlinc and java on PATH.
set -euo pipefail
cd "$(dirname "$0")/../../.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

kotlinc -Werror -include-runtime -d "$output_directory/tests.jar" \
  android/app/src/main/java/app/whitenoisefocus/domain test/native/kotlin/*.kt
java -jar "$output_directory/tests.jar"
