<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Colours the text cursor and the date and time dialogs. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Some vendors otherwise invert the app's light theme while the system is dark. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:statusBarColor">@color/forest_green</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/forest_green</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/app_mark</item>
    </style>

</resources>
