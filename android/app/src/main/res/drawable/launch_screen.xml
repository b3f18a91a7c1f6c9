<layer-list xmlns:android="http://schemas.android.com/apk/res/android" android:opacity="opaque">
    <item android:drawable="@color/forest_green" />
    <item
        android:width="200dp"
        android:height="200dp"
        android:drawable="@drawable/app_mark"
        android:gravity="center" />
</layer-list>
