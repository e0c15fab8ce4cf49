<!-- Written by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="112dp" android:height="112dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-18" android:translateY="-18">
        <path android:fillColor="#0A6A65" android:fillType="evenOdd" android:pathData="M34,18h40a16,16 0 0 1 16,16v40a16,16 0 0 1 -16,16h-40a16,16 0 0 1 -16,-16v-40a16,16 0 0 1 16,-16z" />
        <path android:fillColor="#BDB5A6" android:fillType="evenOdd" android:pathData="M50,45h8v3h-8zM33,66h42v4h-42z" />
        <path android:fillColor="#FCFBF8" android:fillType="evenOdd" android:pathData="M42,27h24a4,4 0 0 1 4,4v10a4,4 0 0 1 -4,4h-24a4,4 0 0 1 -4,-4v-10a4,4 0 0 1 4,-4zM38,48h32q3,0 3.6,3l3,16h-45.2l3,-16q0.6,-3 3.6,-3z" />
        <path android:fillColor="#0B3534" android:fillType="evenOdd" android:pathData="M42.5,29.5h23a2,2 0 0 1 2,2v9a2,2 0 0 1 -2,2h-23a2,2 0 0 1 -2,-2v-9a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#8CF2DA" android:fillType="evenOdd" android:pathData="M45,37.5h1.5a1,1 0 0 1 1,1v1a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-1a1,1 0 0 1 1,-1zM50.5,35.5h1.5a1,1 0 0 1 1,1v3a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-3a1,1 0 0 1 1,-1zM56,33.5h1.5a1,1 0 0 1 1,1v5a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-5a1,1 0 0 1 1,-1zM61.5,31.5h1.5a1,1 0 0 1 1,1v7a1,1 0 0 1 -1,1h-1.5a1,1 0 0 1 -1,-1v-7a1,1 0 0 1 1,-1z" />
        <path android:fillColor="#05423F" android:fillType="evenOdd" android:pathData="M40.5,54.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2zM51.5,54.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2zM62.5,54.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#0A6A65" android:fillType="evenOdd" android:pathData="M40.5,52.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2zM51.5,52.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2zM62.5,52.5h5a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-5a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FBDE9C" android:fillType="evenOdd" android:pathData="M33.5,69h41a3,3 0 0 1 3,3v3a3,3 0 0 1 -3,3h-41a3,3 0 0 1 -3,-3v-3a3,3 0 0 1 3,-3z" />
        <path android:fillColor="#05423F" android:fillType="evenOdd" android:pathData="M49.25,72.25h9.5a1.25,1.25 0 0 1 1.25,1.25v0a1.25,1.25 0 0 1 -1.25,1.25h-9.5a1.25,1.25 0 0 1 -1.25,-1.25v0a1.25,1.25 0 0 1 1.25,-1.25z" />
    </group>
</vector>
