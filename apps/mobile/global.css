@import "tailwindcss";
@import "uniwind";
@import "heroui-native/styles";
