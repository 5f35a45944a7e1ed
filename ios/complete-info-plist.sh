#!/bin/sh
# An Xcode build phase: writes into the built Info.plist the values that depend on package.json and the configuration.
set -eu

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")

plutil -replace CFBundleShortVersionString -string "$version" "$plist_path"
plutil -replace CFBundleVersion -string "$version" "$plist_path"

# Metro and the development API use plain HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist_path"
fi
