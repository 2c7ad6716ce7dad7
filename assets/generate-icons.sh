#!/bin/sh
# Renders the app icons and launch logos from logo.svg. Needs rsvg-convert and ImageMagick.
set -eu
cd "$(dirname "$0")"

background_color='#4F46E5'
android_resources=../android/app/src/main/res
ios_assets=../ios/Packrun/Images.xcassets
temporary_directory=$(mktemp -d)
trap 'rm -r "$temporary_directory"' EXIT
square_icon=$temporary_directory/square.png
rounded_icon=$temporary_directory/rounded.png

# A launcher shows the central two thirds of the canvas.
rsvg-convert --width 1536 --background-color "$background_color" logo.svg |
  convert - -gravity center -extent 1024x1024 "$square_icon"
convert -size 1024x1024 xc:none -draw 'roundrectangle 0,0 1023,1023 280,280' \
  "$square_icon" -compose SrcIn -composite "$rounded_icon"

# Usage: resize_rounded_icon icon_size canvas_size output_path
resize_rounded_icon() {
  convert "$rounded_icon" -resize "$1" -background none -gravity center -extent "$2x$2" \
    -strip "PNG32:$3"
}

for entry in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  output_directory=$android_resources/mipmap-${entry%:*}
  icon_size=${entry#*:}
  resize_rounded_icon $((icon_size * 11 / 12)) "$icon_size" "$output_directory/ic_launcher.png"
  rsvg-convert --width $((icon_size * 108 / 48)) logo.svg \
    --output "$output_directory/ic_launcher_foreground.png"
done
resize_rounded_icon 448 1152 "$android_resources/drawable-xxxhdpi/launch_logo.png"

# The App Store rejects an icon that has an alpha channel.
convert "$square_icon" -alpha off -strip "PNG24:$ios_assets/AppIcon.appiconset/AppIcon.png"
resize_rounded_icon 224 224 "$ios_assets/LaunchLogo.imageset/LaunchLogo@2x.png"
resize_rounded_icon 336 336 "$ios_assets/LaunchLogo.imageset/LaunchLogo@3x.png"
