export default function BillingSection() {
  return null;
}
