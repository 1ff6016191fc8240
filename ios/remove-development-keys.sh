#!/bin/sh
# Xcode build phase. Only a debug build uses the local network, for Metro and the mock relay.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
for key in NSAppTransportSecurity NSLocalNetworkUsageDescription; do
  # An incremental build reuses the file from which the key is already deleted.
  if /usr/libexec/PlistBuddy -c "Print :$key" "$plist_path" >/dev/null 2>&1; then
    /usr/libexec/PlistBuddy -c "Delete :$key" "$plist_path"
  fi
done
