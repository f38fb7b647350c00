@import "tailwindcss";
@import "uniwind";
@import "heroui-native/styles";

@layer theme {
  :root {
    @variant light {
      --color-ground: #f4f4f2;
      --color-card: #ffffff;
      --color-ink: #1c1b19;
      --color-soft: #64625c;
      --color-hairline: #e4e3df;
      --color-well: #ebeae6;
      --color-edge: #8b8982;
      --color-marigold: #ffb627;
      --color-on-marigold: #231600;
      --color-amber: #935200;
      --color-wash: #fff3d6;
      --color-star: #c97a00;
      --color-alert: #c22f2a;
      --color-on-alert: #ffffff;
      --color-alert-wash: #fdeceb;
      --color-good: #1d7044;

      /* The same colours, under the names that heroui-native reads. */
      --background: #f4f4f2;
      --foreground: #1c1b19;
      --surface: #ffffff;
      --muted: #64625c;
      --default: #ebeae6;
      --accent: #ffb627;
      --accent-foreground: #231600;
      --danger: #c22f2a;
      --danger-foreground: #ffffff;
      --field-background: #ffffff;
      --field-placeholder: #64625c;
      --focus: #935200;
    }

    @variant dark {
      --color-ground: #121211;
      --color-card: #1e1e1c;
      --color-ink: #f5f4f1;
      --color-soft: #aba9a2;
      --color-hairline: #33322f;
      --color-well: #2b2a28;
      --color-edge: #7a7872;
      --color-marigold: #ffb627;
      --color-on-marigold: #231600;
      --color-amber: #ffc657;
      --color-wash: #382a0c;
      --color-star: #ffb627;
      --color-alert: #ff8a80;
      --color-on-alert: #2b0705;
      --color-alert-wash: #3a1c1a;
      --color-good: #6fd39b;

      /* The same colours, under the names that heroui-native reads. */
      --background: #121211;
      --foreground: #f5f4f1;
      --surface: #1e1e1c;
      --muted: #aba9a2;
      --default: #2b2a28;
      --accent: #ffb627;
      --accent-foreground: #231600;
      --danger: #ff8a80;
      --danger-foreground: #2b0705;
      --field-background: #1e1e1c;
      --field-placeholder: #aba9a2;
      --focus: #ffc657;
    }
  }
}

/* heroui-native mixes this colour at run time, and in a browser cannot parse its own result. */
@theme inline static {
  --color-default-hover: var(--default);
}
