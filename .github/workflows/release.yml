name: Release

on:
  push:
    tags: ['v*']

permissions:
  contents: read

jobs:
  check:
    uses: ./.github/workflows/ci.yml

  android:
    needs: check
    runs-on: ubuntu-latest
    timeout-minutes: 90
    permissions:
      contents: write
    steps:
      - uses: actions/checkout@v4
        with:
          persist-credentials: false
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - name: Compare the tag with package.json
        run: |
          expected_tag="v$(jq -r .version package.json)"
          if [ "$GITHUB_REF_NAME" != "$expected_tag" ]; then
            echo "::error::Expected tag $expected_tag, received $GITHUB_REF_NAME"
            exit 1
          fi

      - run: npm ci

      - name: Build the signed APKs and app bundle
        working-directory: android
        env:
          GOOGLE_MAPS_API_KEY_ANDROID: ${{ secrets.GOOGLE_MAPS_API_KEY_ANDROID }}
          GOOGLE_OAUTH_CLIENT_ID_ANDROID: ${{ secrets.GOOGLE_OAUTH_CLIENT_ID_ANDROID }}
          GOOGLE_OAUTH_REDIRECT_URI_ANDROID: ${{ secrets.GOOGLE_OAUTH_REDIRECT_URI_ANDROID }}
          VAN_NONDH_KEYSTORE_BASE64: ${{ secrets.VAN_NONDH_KEYSTORE_BASE64 }}
          VAN_NONDH_KEYSTORE_PATH: ${{ runner.temp }}/release.keystore
          VAN_NONDH_KEYSTORE_PASSWORD: ${{ secrets.VAN_NONDH_KEYSTORE_PASSWORD }}
          VAN_NONDH_KEY_ALIAS: ${{ secrets.VAN_NONDH_KEY_ALIAS }}
          VAN_NONDH_KEY_PASSWORD: ${{ secrets.VAN_NONDH_KEY_PASSWORD }}
        run: |
          trap 'rm -f "$VAN_NONDH_KEYSTORE_PATH"' EXIT
          base64 --decode <<< "${VAN_NONDH_KEYSTORE_BASE64:?is not set}" > "$VAN_NONDH_KEYSTORE_PATH"
          architectures=-PreactNativeArchitectures=armeabi-v7a,arm64-v8a
          mkdir ../dist

          ./gradlew :app:assembleRelease -PsplitApks "$architectures"
          for abi in armeabi-v7a arm64-v8a universal; do
            cp "app/build/outputs/apk/release/app-$abi-release.apk" "../dist/van-nondh-$GITHUB_REF_NAME-$abi.apk"
          done

          ./gradlew :app:bundleRelease "$architectures"
          cp app/build/outputs/bundle/release/app-release.aab "../dist/van-nondh-$GITHUB_REF_NAME.aab"

      - name: Create a draft release
        env:
          GH_TOKEN: ${{ github.token }}
        run: gh release create "$GITHUB_REF_NAME" dist/* --draft --generate-notes --verify-tag
