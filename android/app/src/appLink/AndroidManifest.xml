<!-- Merged only when GOOGLE_OAUTH_REDIRECT_URI_ANDROID is an https App Link. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
    <application>
        <activity
            android:name="net.openid.appauth.RedirectUriReceiverActivity"
            android:exported="true">
            <intent-filter android:autoVerify="true">
                <action android:name="android.intent.action.VIEW" />
                <category android:name="android.intent.category.DEFAULT" />
                <category android:name="android.intent.category.BROWSABLE" />
                <data
                    android:scheme="https"
                    android:host="${oauthRedirectHost}"
                    android:path="${oauthRedirectPath}" />
            </intent-filter>
        </activity>
    </application>
</manifest>
