#!/bin/sh
# A build phase. It writes to the built app's Info.plist, so no setting is kept in the project.
set -eu

setting() { (cd "$SRCROOT/.." && "$NODE_BINARY" -p "require('./buildSettings').$1 ?? ''"); }
put() { plutil -replace "$@" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"; }

maps_key=$(setting GOOGLE_MAPS_IOS_KEY)
if [ -z "$maps_key" ]; then
  echo "error: Set GOOGLE_MAPS_IOS_KEY in the environment or .env. See docs/devices.md." >&2
  exit 1
fi

put GoogleMapsKey -string "$maps_key"
put CFBundleShortVersionString -string "$(setting APP_VERSION)"
put CFBundleVersion -string "$(setting APP_BUILD)"

# Metro and the development server speak plain HTTP.
if [ "$CONFIGURATION" = Debug ]; then
  put NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}'
fi
