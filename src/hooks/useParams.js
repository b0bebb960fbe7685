import { useRoute } from '@react-navigation/native';

export const useParams = () => useRoute().params ?? {};
