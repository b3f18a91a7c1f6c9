<!-- For Android 7, which has no adaptive icons. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape android:shape="oval">
            <solid android:color="@color/forest_green" />
        </shape>
    </item>
    <item android:drawable="@drawable/app_mark" />
</layer-list>
