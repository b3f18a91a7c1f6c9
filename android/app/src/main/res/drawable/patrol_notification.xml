<!-- A route between two points. The launcher mark has margins that a status bar icon must not have. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,19 H15.5 A3.5,3.5 0 0 0 15.5,12 H8.5 A3.5,3.5 0 0 1 8.5,5 H19"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M2,19 A3,3 0 1 0 8,19 A3,3 0 1 0 2,19 Z M16,5 A3,3 0 1 0 22,5 A3,3 0 1 0 16,5 Z" />
</vector>
