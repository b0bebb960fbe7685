<!-- The mark of src/widgets/Logo.js, as large as the status bar allows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="44"
    android:viewportHeight="44">
    <group android:translateX="-11" android:translateY="-10">
        <path
            android:pathData="M21,18h10a14,14 0 0,1 0,28H21Z"
            android:strokeColor="#ffffff"
            android:strokeWidth="4" />
        <path
            android:fillColor="#ffffff"
            android:pathData="M15.5,18a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0Z M39.5,32a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0Z M15.5,46a5.5,5.5 0 1,0 11,0a5.5,5.5 0 1,0 -11,0Z" />
    </group>
</vector>
