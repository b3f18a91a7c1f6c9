<!-- A notebook with a leaf. scripts/renderIosImages.ts draws the iOS images from this file. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The spine. -->
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M40,31 V77 H39 A4,4 0 0 1 35,73 V35 A4,4 0 0 1 39,31 Z" />
    <!-- The cover, the leaf cut out of it, and the leaf's veins. -->
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M42,31 H69 A4,4 0 0 1 73,35 V73 A4,4 0 0 1 69,77 H42 Z M57.5,36.5 C64,42 68,48.5 68,55 C68,61 64,65.3 58.5,66.3 V71.5 H56.5 V66.3 C51,65.3 47,61 47,55 C47,48.5 51,42 57.5,36.5 Z M56.7,44 V51.6 L53.2,48.6 L52.2,49.8 L56.7,53.7 V58.6 L51.9,54.5 L50.9,55.7 L56.7,60.7 V63.5 H58.3 V60.7 L64.1,55.7 L63.1,54.5 L58.3,58.6 V53.7 L62.8,49.8 L61.8,48.6 L58.3,51.6 V44 Z" />
</vector>
