#!/bin/sh
# Google Sign-In needs its client id, reversed, among the app's URL schemes. Xcode runs this on the
# built Info.plist, so that the id stands only in cloud.json.
set -eu
id=$(plutil -extract googleIosClientId raw -o - "$SRCROOT/../cloud.json" | tr -d '[:space:]')
[ -n "$id" ] || exit 0
scheme="com.googleusercontent.apps.${id%.apps.googleusercontent.com}"
plutil -replace CFBundleURLTypes.0.CFBundleURLSchemes -json "[\"com.doccam.capture\", \"$scheme\"]" \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
